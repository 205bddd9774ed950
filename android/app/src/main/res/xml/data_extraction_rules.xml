<?xml version="1.0" encoding="utf-8"?>
<!-- Since Android 12, allowBackup does not cover a move to a new tablet. -->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
