<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp" android:viewportWidth="24" android:viewportHeight="24">
    <group android:translateX="0" android:translateY="0">
        <path android:pathData="M7,19H5a2,2 0,0 1,-2 -2v-4a2,2 0,0 1,2 -2h14a2,2 0,0 1,2 2v4a2,2 0,0 1,-2 2h-2M7,15.5h10V22H7zM9.2,7.6a4,4 0,0 1,5.6 0M6.4,4.6a8,8 0,0 1,11.2 0"
            android:strokeColor="#ffffff" android:strokeWidth="1.6" android:strokeLineCap="round" android:strokeLineJoin="round" />
    </group>
</vector>
