<resources>
  <string name="app_name">Dewlight</string>
  <string name="app_subtitle">Guia do Sutra do Diamante</string>
</resources>
