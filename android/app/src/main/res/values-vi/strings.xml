<resources>
  <string name="app_name">Dewlight</string>
  <string name="app_subtitle">Cùng học Kinh Kim Cang</string>
</resources>
