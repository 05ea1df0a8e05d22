<resources>
    <color name="accent">#FF6B9D</color>
    <color name="page">#131313</color>
</resources>
