{% extends "page.html" %}
{% block title %}Page not found{% endblock %}
{% block content %}
  <h1>Page not found</h1>
  <p>Check the address, or go back to the page you came from.</p>
{% endblock %}
