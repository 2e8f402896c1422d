<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="primary">#6cb0ff</color>
    <color name="background">#121212</color>
</resources>
