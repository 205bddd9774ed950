<resources>
    <style name="AppTheme" parent="Theme.EdgeToEdge.Light">
        <item name="colorAccent">@color/ink</item>
        <item name="android:windowBackground">@android:color/white</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
    </style>
</resources>
