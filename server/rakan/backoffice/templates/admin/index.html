{% extends "backoffice/page.html" %}
{% load humanize static %}

{% block extrastyle %}{{ block.super }}<link rel="stylesheet" href="{% static 'rakan/dashboard.css' %}">{% endblock %}

{% block page %}
  {% if done_step_count < steps|length %}{% include "backoffice/dashboard/checklist.html" %}{% endif %}

  {% if has_staff %}
    <div hx-get="{% url 'dashboard-attendance' %}{% querystring %}" hx-trigger="load" hx-swap="outerHTML"
         hx-on::after-request="this.textContent = 'Attendance could not be loaded. Reload the page to try again.'"
         class="rk-card rk-attendance-placeholder" role="status">
      Working out attendance…<progress></progress>
    </div>

    <div class="rk-grid rk-grid-wide">
      <section class="rk-card rk-stack">
        <h2 class="rk-heading">Waiting</h2>
        <ul class="rk-list">
          <li>
            <a href="{% url 'admin:leave_leaverequest_changelist' %}?status__exact=pending" class="rk-item">
              <span class="material-symbols-outlined rk-icon rk-info" aria-hidden="true">beach_access</span>
              <span class="rk-item-text rk-strong">Leave requests</span><span class="rk-count">{{ waiting.leave_requests|intcomma }}</span>
            </a>
          </li>
          <li>
            <a href="{% url 'admin:claims_claim_changelist' %}?stage=waiting" class="rk-item">
              <span class="material-symbols-outlined rk-icon rk-warning" aria-hidden="true">receipt_long</span>
              <span class="rk-item-text rk-strong">Claims</span><span class="rk-count">{{ waiting.claims|intcomma }}</span>
            </a>
          </li>
          <li>
            <a href="{% url 'admin:attendance_attendancecorrection_changelist' %}?status__exact=pending" class="rk-item">
              <span class="material-symbols-outlined rk-icon rk-accent" aria-hidden="true">edit_calendar</span>
              <span class="rk-item-text rk-strong">Attendance corrections</span><span class="rk-count">{{ waiting.corrections|intcomma }}</span>
            </a>
          </li>
          <li>
            <a href="{% url 'admin:claims_reimbursementbatch_changelist' %}" class="rk-item">
              <span class="material-symbols-outlined rk-icon rk-success" aria-hidden="true">payments</span>
              <span class="rk-item-text"><span class="rk-strong">To reimburse</span><br>{{ owed_claim_count|intcomma }} approved claim{{ owed_claim_count|pluralize }}</span>
              <span class="rk-count">{{ owed_amount }}</span>
            </a>
          </li>
        </ul>
      </section>

      <section class="rk-card rk-stack">
        <h2 class="rk-heading">Set-up gaps</h2>
        <ul class="rk-list">
          {% for gap in gaps %}
            <li>
              <a href="{{ gap.url }}" class="rk-item">
                <span class="material-symbols-outlined rk-icon rk-warning" aria-hidden="true">priority_high</span>
                <span class="rk-item-text"><span class="rk-strong">{{ gap.title }}</span><br>{{ gap.description }}</span>
                <span class="material-symbols-outlined" aria-hidden="true">chevron_right</span>
              </a>
            </li>
          {% empty %}
            <li class="rk-item">
              <span class="material-symbols-outlined rk-icon rk-success" aria-hidden="true">check</span>
              Everyone has a manager, shifts next week and a way to sign in.
            </li>
          {% endfor %}
        </ul>
      </section>
    </div>
  {% endif %}
{% endblock %}
