<?xml version="1.0" encoding="utf-8"?>
<!-- From Android 12, allowBackup no longer governs a direct move to a new phone. The lists go
     along on such a move, and nothing goes to a cloud backup. -->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="sharedpref" path="." />
    </cloud-backup>
    <device-transfer>
        <include domain="file" path="mmkv" />
    </device-transfer>
</data-extraction-rules>
