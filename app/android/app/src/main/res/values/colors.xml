<resources>
    <color name="teal">#027683</color>
    <color name="blue">#055083</color>
    <color name="gold">#E5A83B</color>
</resources>
