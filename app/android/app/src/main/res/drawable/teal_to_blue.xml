<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:angle="270" android:startColor="@color/teal" android:endColor="@color/blue" />
</shape>
