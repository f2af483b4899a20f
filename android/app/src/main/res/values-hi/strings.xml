<resources>
  <string name="app_name">ड्यूलाइट</string>
  <string name="app_subtitle">वज्र सूत्र का साथी</string>
</resources>
