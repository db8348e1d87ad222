import { Navigation } from "./src/app/navigation/Navigation";
import { Providers } from "./src/app/providers/Providers";
import type { Services } from "./src/app/services";

export default function App({ services }: { services: Services }) {
  return (
    <Providers services={services}>
      <Navigation />
    </Providers>
  );
}
