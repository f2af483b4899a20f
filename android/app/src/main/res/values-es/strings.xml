<resources>
  <string name="app_name">Dewlight</string>
  <string name="app_subtitle">Guía del Sutra del Diamante</string>
</resources>
