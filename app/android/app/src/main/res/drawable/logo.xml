<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M41.5,41.5h25a12.5,12.5 0,0 1,0 25h-25a12.5,12.5 0,0 1,0 -25z"
        android:strokeColor="#FFFFFF"
        android:strokeWidth="4" />
    <path
        android:fillColor="@color/gold"
        android:pathData="M61,42.5a5,5 0,1 0,10 0a5,5 0,1 0,-10 0z" />
</vector>
