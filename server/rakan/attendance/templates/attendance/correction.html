{% extends "backoffice/page.html" %}

{% block page %}
  <form method="post" class="rk-card rk-stack rk-narrow" data-busy novalidate>
    {% csrf_token %}
    <p><span class="rk-chip rk-{{ tone }}">{{ correction.get_status_display }}</span></p>
    <dl class="rk-facts">{% for label, value in facts %}<dt>{{ label }}</dt><dd>{{ value }}</dd>{% endfor %}</dl>
    {% if can_decide or form.errors %}<div>{% include "backoffice/form_fields.html" %}</div>{% endif %}
    {% if can_decide %}
      <div class="rk-row">
        <button type="submit" name="approve" class="rk-button rk-button-primary">Approve</button>
        <button type="submit" name="reject" class="rk-button">Reject</button>
      </div>
    {% endif %}
  </form>
{% endblock %}
