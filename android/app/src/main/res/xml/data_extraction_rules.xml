<?xml version="1.0" encoding="utf-8"?>
<!-- API 31 and later. On earlier versions, allowBackup="false" disables both backup and transfer. -->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
        <exclude domain="external" path="." />
        <exclude domain="device_root" path="." />
        <exclude domain="device_file" path="." />
        <exclude domain="device_database" path="." />
        <exclude domain="device_sharedpref" path="." />
    </cloud-backup>
    <device-transfer>
        <!-- The SQLite files are in filesDir/database, which belongs to the "file" domain. -->
        <include domain="file" path="database" />
    </device-transfer>
</data-extraction-rules>
