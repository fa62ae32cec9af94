{% extends "pages/bilingual.html" %}
{% block title %}Informativa sulla privacy{% endblock %}
{% block content %}
<h1>{{ self.title() }}</h1>
<p class="muted">
  Il titolare del trattamento è {{ publisher.name }}, {{ publisher.address }},
  <a href="mailto:{{ publisher.email }}">{{ publisher.email }}</a>.
</p>

<section class="card">
  <h2>In breve</h2>
  <p>
    Puoi leggere Refolo senza un account. Non ti tracciamo, non vendiamo i tuoi dati e non mostriamo
    il tuo indirizzo e-mail agli altri utenti.
  </p>
</section>

<h2>Cosa conserviamo e perché</h2>
<p>Per fornirti il servizio che richiedi creando un account:</p>
<ul>
  <li>L’indirizzo e-mail, per inviarti i codici di accesso e, se vuoi, gli avvisi vento.</li>
  <li>Nome visibile, preferenze, avvisi, preferiti ed eventi salvati.</li>
  <li>Annunci, post per l’equipaggio, aggiornamenti sulle condizioni, foto e messaggi.</li>
  <li>Un identificativo del telefono per le notifiche, se le consenti.</li>
</ul>
<p>Per il nostro legittimo interesse a un servizio sicuro e funzionante:</p>
<ul>
  <li>Le segnalazioni che invii, le persone che blocchi e le decisioni della redazione.</li>
  <li>Il tuo indirizzo IP, per breve tempo, per limitare gli abusi.</li>
  <li>I rapporti sugli arresti anomali, con modello del telefono e versione del sistema.</li>
</ul>

<h2>Chi li vede</h2>
<p>
  Il nome visibile e ciò che pubblichi sono pubblici. Una conversazione resta tra i suoi due
  partecipanti; la redazione legge un messaggio quando viene segnalato. I nostri fornitori di
  hosting, posta e notifiche trattano i dati per nostro conto e Sentry riceve i rapporti sugli
  arresti anomali. La mappa è fornita da Apple o Google, secondo le loro informative.
</p>

<h2>Posizione, foto e cookie</h2>
<p>
  La tua posizione serve solo a centrare la mappa e non ci viene mai inviata. Prima di salvare una
  foto rimuoviamo i dati su luogo e fotocamera. La pagina di eliminazione dell’account usa un solo
  cookie tecnico, per proteggere il modulo.
</p>

<h2>Per quanto tempo</h2>
<p>
  Conserviamo i dati finché hai un account. Quando
  <a href="/delete-account?lang=it">lo elimini</a>, spariscono subito e vengono cancellati entro 30
  giorni. I messaggi che hai inviato restano ai destinatari, senza il tuo nome.
</p>

<h2>I tuoi diritti</h2>
<p>
  Scrivici per avere una copia dei tuoi dati, per farli correggere o cancellare, per limitarne l’uso
  o per opporti al trattamento. Puoi anche presentare reclamo all’autorità per la protezione dei dati
  personali.
</p>
{% endblock %}
