"""What the three GDS record formats share."""
