<resources>
    <integer name="title_lines">1</integer>
</resources>
