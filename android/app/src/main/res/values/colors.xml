<resources>
    <color name="accent">#C85A17</color>
    <color name="launch_background">#1B1D21</color>
</resources>
