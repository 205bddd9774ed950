<?xml version="1.0" encoding="utf-8"?>
<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/ink" />
    <foreground>
        <inset android:drawable="@drawable/ic_notification" android:inset="28%" />
    </foreground>
    <monochrome>
        <inset android:drawable="@drawable/ic_notification" android:inset="28%" />
    </monochrome>
</adaptive-icon>
