{% extends "admin/change_list.html" %}

{% block nav-global-side %}<a href="{% url 'batch-create' %}" class="rk-button rk-button-primary">New batch</a>{% endblock %}
