// The scripts are constants. Whatever a user or a player supplies reaches them as JSON on standard input.

/** The console's own reader and writer would use the PC's legacy code page. */
const PRELUDE = `
$ErrorActionPreference = 'Stop'
$ProgressPreference = 'SilentlyContinue'
$utf8 = [Text.UTF8Encoding]::new($false)
$reader = [IO.StreamReader]::new([Console]::OpenStandardInput(), $utf8)
$writer = [IO.StreamWriter]::new([Console]::OpenStandardOutput(), $utf8)
$writer.AutoFlush = $true

function Send-Line($message) { $writer.WriteLine((ConvertTo-Json $message -Compress)) }
`;

export const MUSIC_SCRIPT = `${PRELUDE}
Add-Type -AssemblyName System.Runtime.WindowsRuntime
$managerType = [Windows.Media.Control.GlobalSystemMediaTransportControlsSessionManager,Windows.Media,ContentType=WindowsRuntime]
$propertiesType = [Windows.Media.Control.GlobalSystemMediaTransportControlsSessionMediaProperties,Windows.Media,ContentType=WindowsRuntime]
$asTask = [WindowsRuntimeSystemExtensions].GetMethods() | Where-Object {
  $_.Name -eq 'AsTask' -and $_.GetParameters().Count -eq 1 -and
  $_.GetParameters()[0].ParameterType.Name -eq 'IAsyncOperation\`1'
} | Select-Object -First 1

function Wait-Result($operation, $resultType) {
  $task = $asTask.MakeGenericMethod($resultType).Invoke($null, @($operation))
  $task.Wait()
  $task.Result
}

function Read-Session($session) {
  $status = [int]$session.GetPlaybackInfo().PlaybackStatus
  $closed, $playing = 0, 4
  if ($status -eq $closed) { return $null }
  $media = Wait-Result ($session.TryGetMediaPropertiesAsync()) $propertiesType
  $timeline = $session.GetTimelineProperties()
  $position = $timeline.Position - $timeline.StartTime
  # Players report their position only now and then.
  if ($status -eq $playing) { $position += [DateTimeOffset]::Now - $timeline.LastUpdatedTime }
  @{
    title = [string]$media.Title
    artist = [string]$media.Artist
    album = [string]$media.AlbumTitle
    isPlaying = $status -eq $playing
    positionMs = [long]$position.TotalMilliseconds
    durationMs = [long]($timeline.EndTime - $timeline.StartTime).TotalMilliseconds
  }
}

function Invoke-Request($command) {
  $session = $manager.GetCurrentSession()
  if ($null -eq $session) { return $null }
  switch ($command) {
    'read' { Read-Session $session }
    'play' { Wait-Result ($session.TryPlayAsync()) ([bool]) }
    'pause' { Wait-Result ($session.TryPauseAsync()) ([bool]) }
    'next' { Wait-Result ($session.TrySkipNextAsync()) ([bool]) }
    'previous' { Wait-Result ($session.TrySkipPreviousAsync()) ([bool]) }
  }
}

$manager = Wait-Result ($managerType::RequestAsync()) $managerType
Send-Line @{ ready = $true }
while ($null -ne ($line = $reader.ReadLine())) {
  $request = ConvertFrom-Json $line
  try { Send-Line @{ id = $request.id; result = (Invoke-Request $request.command) } }
  catch { Send-Line @{ id = $request.id; failed = $true } }
}
`;

export const SOUND_SCRIPT = `${PRELUDE}
Add-Type -AssemblyName PresentationCore, WindowsBase
$dispatcher = [Windows.Threading.Dispatcher]::CurrentDispatcher
$requests = @{}

# Of two answers to one request, only the first counts.
function Close-Player($player, $played) {
  $request = $requests[$player]
  if ($null -eq $request) { return }
  $requests.Remove($player)
  $player.Close()
  Send-Line @{ id = $request.id; result = $played; ended = $request.sound }
}

function Start-Player($request) {
  $player = [Windows.Media.MediaPlayer]::new()
  $requests[$player] = $request
  $player.add_MediaOpened({ param($source) if ($requests[$source]) { Send-Line @{ id = $requests[$source].id; result = $true } } })
  $player.add_MediaEnded({ param($source) Close-Player $source $true })
  $player.add_MediaFailed({ param($source) Close-Player $source $false })
  try {
    $player.Open([Uri]::new($request.file))
    $player.Volume = 1
    $player.Play()
  } catch { Close-Player $player $false }
}

Send-Line @{ ready = $true }
while ($true) {
  $line = $reader.ReadLineAsync()
  # Players raise their events only while the dispatcher runs.
  while ($requests.Count -gt 0 -and -not $line.Wait(15)) {
    [void]$dispatcher.Invoke([Action]{}, [Windows.Threading.DispatcherPriority]::Background)
  }
  if ($null -eq $line.Result) { break }
  $request = ConvertFrom-Json $line.Result
  if ($request.command -eq 'play') { Start-Player $request; continue }
  foreach ($player in @($requests.Keys)) { Close-Player $player $true }
  Send-Line @{ id = $request.id; result = $true }
}
`;
