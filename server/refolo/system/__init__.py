"""Region description, health check and job monitoring."""
