{% extends "backoffice/page.html" %}
{% load static %}

{% block extrastyle %}
  {{ block.super }}
  <link rel="stylesheet" href="{% static 'attendance/attendance.css' %}">
{% endblock %}
