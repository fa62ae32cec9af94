<resources>
    <color name="primary">#7CCBD5</color>
</resources>
