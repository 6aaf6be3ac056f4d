<!doctype html>
<title>Sheaf</title>
<!-- Browser tests open this page to write the preview's files before the app starts. -->
