{# unfold's breadcrumbs without their first part, which names the Django app. #}
{% for part in parts %}
  {% if forloop.last and forloop.counter == 2 and request.path|slice:"-5:" == "/add/" %}
    <a href="{{ part.link }}" class="min-w-0 truncate tracking-tight">{{ part.title|capfirst }}</a>
    <span class="material-symbols-outlined mx-2 text-base-400" aria-hidden="true">chevron_right</span>
    <span class="tracking-tight">New</span>
  {% elif forloop.last %}
    <span class="min-w-0 truncate tracking-tight">{{ part.title|capfirst }}</span>
  {% elif not forloop.first %}
    <a href="{{ part.link }}" class="min-w-0 truncate tracking-tight">{{ part.title|capfirst }}</a>
    <span class="material-symbols-outlined mx-2 text-base-400" aria-hidden="true">chevron_right</span>
  {% endif %}
{% endfor %}
