<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/ground" />
    <item>
        <bitmap android:gravity="center" android:src="@drawable/launch_lantern" />
    </item>
</layer-list>
