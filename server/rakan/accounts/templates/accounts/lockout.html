{% extends "page.html" %}
{% block title %}Too many attempts{% endblock %}
{% block content %}
  <h1>Too many attempts</h1>
  <p>Wait 15 minutes, then sign in again.</p>
{% endblock %}
