<resources>
  <color name="splashscreen_background">#f2f6f5</color>
  <color name="iconBackground">#ffffff</color>
  <color name="colorPrimary">#0f7a72</color>
  <color name="activityBackground">#f2f6f5</color>
</resources>