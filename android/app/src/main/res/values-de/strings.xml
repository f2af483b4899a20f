<resources>
  <string name="app_name">Dewlight</string>
  <string name="app_subtitle">Begleiter zum Diamant-Sutra</string>
</resources>
