{% extends "admin/change_list.html" %}
{% load static %}

{% block extrastyle %}{{ block.super }}<link rel="stylesheet" href="{% static 'claims/claims.css' %}">{% endblock %}

{% block nav-global-side %}<a href="{% url 'batch-create' %}" class="rk-button rk-button-primary">New batch</a>{% endblock %}
