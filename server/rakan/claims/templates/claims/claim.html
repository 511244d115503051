{% extends "backoffice/page.html" %}
{% load static %}

{% block extrastyle %}{{ block.super }}<link rel="stylesheet" href="{% static 'claims/claims.css' %}">{% endblock %}

{% block actions %}
  {% if detail.available_action == "decide" %}
    <a href="{% url 'claim-reject' claim.id %}" class="rk-button">Reject</a>
    <a href="{% url 'claim-approve' claim.id %}" class="rk-button rk-button-primary">Approve</a>
  {% elif detail.available_action == "reimburse" %}
    <a href="{% url 'claim-reimburse' claim.id %}" class="rk-button rk-button-primary">Mark reimbursed</a>
  {% endif %}
{% endblock %}

{% block page %}
  {% for warning in detail.duplicate_warnings %}
    <p class="rk-notice rk-warning">
      <strong>Possible duplicate.</strong> {{ warning.reason.label }} as
      <a href="{% url 'admin:claims_claim_change' warning.claim.id %}" class="rk-link">{{ warning.claim.title }}</a>,
      {{ warning.claim.date }}.
    </p>
  {% endfor %}
  <div class="claim-columns">
    <div class="rk-stack">
      <section class="rk-card rk-stack">
        <div class="rk-row rk-spread">
          <h2 class="rk-heading">Details</h2>
          <span class="rk-chip rk-{{ tone }}">{{ claim.get_status_display }}</span>
        </div>
        <dl class="rk-facts">
          {% for label, value in facts %}<dt>{{ label }}</dt><dd>{{ value }}</dd>{% endfor %}
          {% if claim.status == "submitted" %}
            <dt>Waiting for</dt><dd>{{ detail.approvers|join:", "|default:"No approver set" }}</dd>
          {% endif %}
          {% if claim.batch %}
            <dt>Batch</dt>
            <dd><a href="{% url 'admin:claims_reimbursementbatch_change' claim.batch_id %}" class="rk-link">{{ claim.batch }}</a></dd>
          {% endif %}
        </dl>
      </section>
      <section class="rk-card rk-stack">
        <h2 class="rk-heading">Timeline</h2>
        <dl class="rk-facts">
          {% for change in detail.history %}
            <dt>{{ change.at }}</dt>
            <dd>
              {{ change.get_status_display }} by {{ change.by.name }}
              {% if change.note %}<div class="rk-muted">{{ change.note }}</div>{% endif %}
            </dd>
          {% endfor %}
        </dl>
      </section>
    </div>
    <section class="rk-card rk-stack">
      <h2 class="rk-heading">Receipts</h2>
      <div class="claim-receipts">
        {% for file in detail.receipts %}
          {% if file.backoffice_thumbnail_url %}
            <a href="{{ file.backoffice_url }}" target="_blank" rel="noopener"><img src="{{ file.backoffice_thumbnail_url }}" alt="Receipt {{ forloop.counter }}"></a>
          {% else %}
            <a href="{{ file.backoffice_url }}" target="_blank" rel="noopener" class="rk-button">
              <span class="material-symbols-outlined" aria-hidden="true">picture_as_pdf</span>{{ file.name }}
            </a>
          {% endif %}
        {% empty %}
          <p class="rk-muted">No receipts attached.</p>
        {% endfor %}
      </div>
    </section>
  </div>
{% endblock %}
