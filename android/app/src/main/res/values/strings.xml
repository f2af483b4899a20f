<resources>
  <string name="app_name">Dewlight</string>
  <string name="app_subtitle">Diamond Sutra companion</string>
  <string name="expo_system_ui_user_interface_style" translatable="false">automatic</string>
  <string name="expo_splash_screen_resize_mode" translatable="false">contain</string>
</resources>