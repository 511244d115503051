{# Django's page lists every related row by its model's name, which means nothing to HR. #}
{% extends "backoffice/page.html" %}
{% load admin_urls %}

{% block page %}
  <form method="post" class="rk-card rk-stack rk-narrow" data-busy>
    {% csrf_token %}
    <input type="hidden" name="post" value="yes">
    {% if is_popup %}<input type="hidden" name="{{ is_popup_var }}" value="1">{% endif %}
    {% if protected or perms_lacking %}
      <p class="rk-notice rk-warning">The {{ object_name }} “{{ object }}” cannot be deleted, because other records use it.</p>
    {% else %}
      <h2 class="rk-heading">Delete the {{ object_name }} “{{ object }}”?</h2>
      <p>This cannot be undone.</p>
    {% endif %}
    <div class="rk-row">
      {% if not protected and not perms_lacking %}<button type="submit" class="rk-button rk-button-danger">Delete</button>{% endif %}
      <a href="{% url opts|admin_urlname:'change' object.pk %}" class="rk-button">Go back</a>
    </div>
  </form>
{% endblock %}
