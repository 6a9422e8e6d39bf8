<resources>
    <integer name="title_lines">3</integer>
</resources>
