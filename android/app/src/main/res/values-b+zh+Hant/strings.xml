<resources>
  <string name="app_name">露光</string>
  <string name="app_subtitle">《金剛經》伴讀</string>
</resources>
