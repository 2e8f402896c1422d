<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="brand">#1765cf</color>
    <color name="primary">#1765cf</color>
    <color name="background">#f8f9fa</color>
</resources>
