{% extends "backoffice/page.html" %}

{% block page %}
  <form method="post" class="rk-card rk-stack rk-narrow" data-busy novalidate>
    {% csrf_token %}
    <p><span class="rk-chip rk-{{ tone|default:'muted' }}">{{ correction.get_status_display }}</span></p>
    <dl class="rk-facts">{% for label, value in facts %}<dt>{{ label }}</dt><dd>{{ value }}</dd>{% endfor %}</dl>
    {% if can_decide or form.errors %}<div>{% include "backoffice/form_fields.html" %}</div>{% endif %}
    <div class="rk-row">
      {% if can_decide %}
        <button type="submit" name="approve" class="rk-button rk-button-primary">Approve</button>
        <button type="submit" name="reject" class="rk-button">Reject</button>
      {% endif %}
      <a href="{% url 'admin:attendance_attendancecorrection_changelist' %}" class="rk-button">All corrections</a>
    </div>
  </form>
{% endblock %}
