<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="brand">#C5432A</color>
    <color name="accent">#C5432A</color>
    <color name="window_background">#FAF6F3</color>
</resources>
