<resources>
  <string name="app_name">ดิวไลต์</string>
  <string name="app_subtitle">เพื่อนศึกษาวัชรสูตร</string>
</resources>
