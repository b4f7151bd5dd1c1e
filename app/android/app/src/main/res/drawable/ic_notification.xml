<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M7,7.5h10a5,5 0,0 1,0 10h-10a5,5 0,0 1,0 -10z"
        android:strokeColor="#FFFFFF"
        android:strokeWidth="2" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M13.5,7.8a3,3 0,1 0,6 0a3,3 0,1 0,-6 0z" />
</vector>
