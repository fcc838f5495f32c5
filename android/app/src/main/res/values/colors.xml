<resources>
    <color name="brand">#FF4700</color>
    <color name="page">#FAFAFA</color>
</resources>
