<!doctype html>
<title>Scenelamp</title>
<script>
  new BroadcastChannel("consent").postMessage(location.href);
  close();
</script>
