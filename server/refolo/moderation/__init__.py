"""Reports, blocks and the visibility of member content."""
