"""Generated photos for the logs of the demo club."""
