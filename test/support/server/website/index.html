<!doctype html>
<html lang="en">
  <title>Stand-in website</title>
</html>
