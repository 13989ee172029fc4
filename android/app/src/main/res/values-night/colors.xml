<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="accent">#FF9A80</color>
    <color name="window_background">#161112</color>
</resources>
