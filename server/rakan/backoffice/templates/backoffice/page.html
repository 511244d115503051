{% extends "admin/base_site.html" %}

{% block extrahead %}
  {{ block.super }}
  <script src="{% url 'admin:jsi18n' %}"></script>
  {{ form.media }}
{% endblock %}

{% block nav-global-side %}<div class="rk-row">{% block actions %}{% endblock %}</div>{% endblock %}

{% block content %}<div class="rk-stack">{% block page %}{% endblock %}</div>{% endblock %}
