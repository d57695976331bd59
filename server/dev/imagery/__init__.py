"""Generated aerial imagery of the demo club, for development without MBTiles files."""
