<resources>
    <color name="bootsplash_background">#06465a</color>
    <color name="primary">#07627B</color>
</resources>
