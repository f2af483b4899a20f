<resources>
  <string name="app_name">Dewlight</string>
  <string name="app_subtitle">Guide du Sûtra du Diamant</string>
</resources>
