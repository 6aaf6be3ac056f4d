<!doctype html>
<title>Sheaf</title>
<link rel="icon" href="data:," />
<!-- Browser tests open this page to write the preview's files before the app starts. -->
