<resources>
  <string name="app_name">デューライト</string>
  <string name="app_subtitle">金剛経の学びの友</string>
</resources>
