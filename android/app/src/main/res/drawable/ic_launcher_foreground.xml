<!-- assets/brand/logo.svg, scaled into the safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="72"
    android:viewportHeight="72">
    <group android:translateX="12" android:translateY="12">
        <path
            android:pathData="M12,12L34,24L16,36"
            android:strokeColor="#B8943C"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="4.5" />
        <path
            android:pathData="M36,12L14,24L32,36"
            android:strokeColor="#141210"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="7.5" />
        <path
            android:pathData="M36,12L14,24L32,36"
            android:strokeColor="#F4EFE3"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="4.5" />
    </group>
</vector>
