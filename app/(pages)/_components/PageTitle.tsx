interface PageTitleProps {
  overline: string;
  title: string;
  description: string;
}

export function PageTitle({ overline, title, description }: PageTitleProps) {
  return (
    <>
      <p className="overline">{overline}</p>
      <h1>{title}</h1>
      <p className="muted">{description}</p>
    </>
  );
}
