<resources>
  <string name="app_name">露光</string>
  <string name="app_subtitle">《金刚经》伴读</string>
</resources>
