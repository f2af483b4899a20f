<resources>
  <color name="splashscreen_background">#0e1a1b</color>
  <color name="activityBackground">#0e1a1b</color>
  <color name="colorPrimary">#6cc9bd</color>
</resources>