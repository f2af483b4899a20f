<resources>
  <string name="app_name">듀라이트</string>
  <string name="app_subtitle">금강경 공부의 길동무</string>
</resources>
